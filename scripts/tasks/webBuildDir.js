module.exports = { webBuildDir: process.env.WEB_BUILD_DIR || 'dist' };
