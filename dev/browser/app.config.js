module.exports = require('../derive-app-config').deriveAppConfig(['web']);
