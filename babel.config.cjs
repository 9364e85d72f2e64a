/** Babel configuration of Metro and Jest. */
module.exports = { presets: ["babel-preset-expo"] };
