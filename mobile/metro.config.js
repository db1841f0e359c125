module.exports = require('./adapters/map/metroConfig')(__dirname);
