// What a library sees when an optional package is missing. metro.config.js puts this in its place.
module.exports = undefined;
