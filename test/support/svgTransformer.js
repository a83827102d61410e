/** Jest draws nothing, so an SVG file is just a host component. */
module.exports = {process: () => ({code: "module.exports = 'Artwork';"})};
