// app.json, with the base path that only the web export sets (see scripts/web/bundle.ts).
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_PATH },
});
