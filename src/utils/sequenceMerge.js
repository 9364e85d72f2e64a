/**
 * Merges sequences into a short common supersequence. Each sequence becomes a path through an acyclic graph, whose
 * topological order is the result. The shortest supersequence is NP-hard, so the paths are aligned one at a time.
 */
import { groupByKey } from "./collections.js";
import { alignSequence } from "./sequenceAlignment.js";

/** Returns the path of `sequence`, after inserting the nodes that it lacks into the ordered array `nodes`. */
function insertSequence(nodes, sequence) {
  const nodeIndexes = alignSequence(
    nodes.map((node) => node.value),
    sequence,
  );
  const path = sequence.map((value, index) => nodes[nodeIndexes[index]] ?? { value, successors: new Set() });
  // New nodes go before the next matched node, or after the last one. Going backward keeps the indexes valid.
  const lastMatchedIndex = Math.max(...nodeIndexes);
  let insertionIndex = lastMatchedIndex < 0 ? nodes.length : lastMatchedIndex + 1;
  for (let index = path.length - 1; index >= 0; index--) {
    if (nodeIndexes[index] < 0) nodes.splice(insertionIndex, 0, path[index]);
    else insertionIndex = nodeIndexes[index];
    if (index > 0) path[index - 1].successors.add(path[index]);
  }
  return path;
}

function isReachable(fromNode, toNode) {
  const reachedNodes = new Set([fromNode]);
  for (const node of reachedNodes) {
    if (node === toNode) return true;
    node.successors.forEach((successor) => reachedNodes.add(successor));
  }
  return false;
}

function replaceNode({ nodes, paths }, oldNode, newNode) {
  nodes.splice(nodes.indexOf(oldNode), 1);
  oldNode.successors.forEach((successor) => newNode.successors.add(successor));
  for (const { successors } of nodes) {
    if (successors.delete(oldNode)) successors.add(newNode);
  }
  for (const path of paths) {
    if (path.includes(oldNode)) path[path.indexOf(oldNode)] = newNode;
  }
}

/** Unifies the nodes of one value wherever that creates no cycle. */
function unifyDuplicateNodes(graph) {
  for (const duplicates of groupByKey(graph.nodes, (node) => node.value).values()) {
    const distinctNodes = [];
    for (const node of duplicates) {
      const parallelNode = distinctNodes.find(
        (other) => !isReachable(other, node) && !isReachable(node, other),
      );
      if (parallelNode) replaceNode(graph, node, parallelNode);
      else distinctNodes.push(node);
    }
  }
}

/** Kahn's algorithm with a stack, which completes one branch before the next. Ties keep the order of `nodes`. */
function sortNodesTopologically(nodes) {
  const predecessorCounts = new Map(nodes.map((node) => [node, 0]));
  const isReady = (node) => predecessorCounts.get(node) === 0;
  function adjustCounts({ successors }, delta) {
    successors.forEach((successor) =>
      predecessorCounts.set(successor, predecessorCounts.get(successor) + delta),
    );
  }

  nodes.forEach((node) => adjustCounts(node, 1));
  const stack = nodes.filter(isReady).reverse();
  const sortedNodes = [];
  while (stack.length > 0) {
    const node = stack.pop();
    sortedNodes.push(node);
    adjustCounts(node, -1);
    const readyNodes = [...node.successors].filter(isReady);
    stack.push(...readyNodes.sort((left, right) => nodes.indexOf(right) - nodes.indexOf(left)));
  }
  return sortedNodes;
}

/**
 * Returns `{ values, indexLists }`. `indexLists[n]` holds the ascending indexes in `values` of the elements of
 * `sequences[n]`. A value repeats only if a sequence repeats it or the sequences disagree on its order. Later
 * sequences are aligned to earlier ones, so pass the longest first.
 */
export function mergeSequences(sequences) {
  const nodes = [];
  const paths = sequences.map((sequence) => insertSequence(nodes, sequence));
  unifyDuplicateNodes({ nodes, paths });
  const sortedNodes = sortNodesTopologically(nodes);
  const indexesByNode = new Map(sortedNodes.map((node, index) => [node, index]));
  return {
    values: sortedNodes.map((node) => node.value),
    indexLists: paths.map((path) => path.map((node) => indexesByNode.get(node))),
  };
}
