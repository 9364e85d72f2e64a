/** Builds `schedule.stops`: the served stops and their root stops. */
import { getDistanceM } from "../utils/geo.js";
import { compareIds } from "./cellValues.js";

const MAX_SUPERSEDED_DISTANCE_M = 200;
// GTFS nests two levels deep (boarding area, platform, station). A much longer chain is a cycle.
const MAX_PARENT_DEPTH = 8;

/** Returns the topmost known ancestor of `stop`, or `stop` itself when it has none or they form a cycle. */
function findTopAncestor(stop, stopsById) {
  let ancestor = stop;
  for (let depth = 0; depth < MAX_PARENT_DEPTH; depth++) {
    const parent = stopsById.get(ancestor.parentId);
    if (!parent || parent === ancestor) return ancestor;
    ancestor = parent;
  }
  return stop;
}

function extendDayRange(range, { firstDay, lastDay }) {
  if (firstDay < range.firstDay) range.firstDay = firstDay;
  if (lastDay > range.lastDay) range.lastDay = lastDay;
}

/** Returns a node for each served stop and each of their roots, with the range of its service days. */
async function collectStopNodes(task, patterns, stopsById) {
  const nodes = new Map();

  function getNode(stop) {
    if (!nodes.has(stop)) {
      nodes.set(stop, {
        id: stop.id,
        stop,
        parent: null,
        children: [],
        firstDay: Infinity,
        lastDay: -Infinity,
      });
    }
    return nodes.get(stop);
  }

  await task.visitValues(patterns, ({ services, sequence }) => {
    const dayRange = { firstDay: Infinity, lastDay: -Infinity };
    services.forEach((service) => extendDayRange(dayRange, service));
    sequence.stops.forEach((stop) => extendDayRange(getNode(stop), dayRange));
  });
  await task.visitValues([...nodes.values()], (node) => {
    const ancestor = findTopAncestor(node.stop, stopsById);
    if (ancestor === node.stop) return;
    node.parent = getNode(ancestor);
    node.parent.children.push(node.stop);
    extendDayRange(node.parent, node);
  });
  return task.sortValues([...nodes.values()], compareIds);
}

/** A station without coordinates lies at the mean position of its served children. */
function getNodePosition({ stop, children }) {
  if (stop.hasCoordinates) return stop;
  // A floating-point sum depends on the order of its terms.
  children.sort(compareIds);
  const getMean = (key) => children.reduce((sum, child) => sum + child[key], 0) / children.length;
  return { lat: getMean("lat"), lon: getMean("lon") };
}

/** A feed with two timetable periods has two rows for a stop that moved. The later one becomes the parent. */
async function linkSupersededStops(task, nodes) {
  const candidates = nodes.filter((node) => !node.parent && node.stop.code !== "");
  const latestNodesByCode = new Map();
  await task.visitValues(candidates, (node) => {
    const latestNode = latestNodesByCode.get(node.stop.code);
    if (!latestNode || node.firstDay > latestNode.firstDay) latestNodesByCode.set(node.stop.code, node);
  });
  await task.visitValues(candidates, (node) => {
    const latestNode = latestNodesByCode.get(node.stop.code);
    if (node.lastDay >= latestNode.firstDay) return;
    const distanceM = getDistanceM(getNodePosition(node), getNodePosition(latestNode));
    if (distanceM <= MAX_SUPERSEDED_DISTANCE_M) node.parent = latestNode;
  });
}

function findRootNode(node) {
  return node.parent ? findRootNode(node.parent) : node;
}

/** Returns `{ stops, stopIndexesById }`, with the stops sorted by id. */
export async function buildStops(task, patterns, stopsById) {
  const nodes = await collectStopNodes(task, patterns, stopsById);
  await linkSupersededStops(task, nodes);
  const stopIndexesById = new Map();
  await task.visitValues(nodes, (node, index) => stopIndexesById.set(node.id, index));
  const stops = [];
  await task.visitValues(nodes, (node, index) => {
    const { id, code, name, url } = node.stop;
    const { lat, lon } = getNodePosition(node);
    stops.push({
      index,
      id,
      code,
      name,
      lat,
      lon,
      url,
      rootIndex: stopIndexesById.get(findRootNode(node).id),
    });
  });
  return { stops, stopIndexesById };
}
