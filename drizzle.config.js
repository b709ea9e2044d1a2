export default {
  dialect: "sqlite",
  driver: "expo",
  schema: "./src/db/schema.js",
  out: "./src/db/migrations",
};
