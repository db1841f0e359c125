module.exports = require('../mobile/adapters/map/metroConfig')(__dirname);
