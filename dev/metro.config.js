module.exports = require('@photo-organizer/app/metro.config');
