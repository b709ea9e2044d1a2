import { availableParallelism } from "node:os";

// These packages ship only as ES modules or as untranspiled source.
const TRANSPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "@shopify",
  "@gorhom",
  "@noble",
  "@scure",
  "gifted-charts-core",
  "immer",
  "react-redux",
  "@reduxjs",
  "standard-navigation",
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSPILED.join("|")})/)`];

// Her phone's time zone. Set here, so that Jest's workers start with it.
process.env.TZ = "Asia/Tokyo";

export default {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: "rules",
      testMatch: ["<rootDir>/{src/domain,src/locales,server,plugins}/**/*.test.js"],
      // Node runs this code as it is. The phones' preset would make the property tests far slower.
      transform: {
        "\\.c?js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
      transformIgnorePatterns,
    },
    {
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/src/{api,components,db,helpers,hooks,screens,services}/**/*.test.js"],
      // As in the app's own build, React Compiler is on.
      transform: {
        "\\.[jt]sx?$": [
          "babel-jest",
          {
            caller: {
              name: "metro",
              bundler: "metro",
              platform: "ios",
              supportsReactCompiler: true,
            },
          },
        ],
      },
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
      moduleNameMapper: {
        "^lucide-react-native/icons/(.*)$":
          "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      },
      transformIgnorePatterns,
    },
  ],
};
