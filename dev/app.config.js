const {name, slug, version, scheme, orientation} = require('../app.json').expo;

module.exports = {name, slug, version, scheme, orientation};
