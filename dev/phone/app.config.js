module.exports = require('../derive-app-config').deriveAppConfig(['ios', 'android']);
