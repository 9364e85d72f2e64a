/** The dev entry compiles exactly as the production entry does. */
module.exports = { extends: "../babel.config.cjs" };
