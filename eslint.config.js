import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// Imports run one way, down this list.
const LAYERS = [
  "navigators",
  "screens",
  "components",
  "hooks",
  "redux",
  "api",
  "db",
  "services",
  "helpers",
  "domain",
];
const FOUNDATIONS = ["assets", "locales", "constants"];
const folder = (name) => `./src/${name}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: LAYERS.slice(0, index + 1).map(folder),
  })),
  { target: FOUNDATIONS.map(folder), from: LAYERS.map(folder) },
  { target: ["navigators", "screens", "components"].map(folder), from: ["api", "db"].map(folder) },
];

const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["Segmenter", "ListFormat", "RelativeTimeFormat", "DisplayNames", "PluralRules"].map(
    (property) => ({ object: "Intl", property }),
  ),
  ...[
    "union",
    "intersection",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property, allowObjects: ["z"] })),
];

const BY_THE_COMPILER = {
  name: "react",
  importNames: ["memo", "useMemo", "useCallback"],
  message: "React Compiler does this.",
};

// Expo's set has all of a browser's, among which a stray `name` or `open` passes as defined.
const PHONE_GLOBALS = {
  ...globals["shared-node-browser"],
  ...{ __DEV__: false, process: false, require: false, requestAnimationFrame: false },
};
const withPhoneGlobals = ({ languageOptions, ...config }) =>
  languageOptions
    ? { ...config, languageOptions: { ...languageOptions, globals: PHONE_GLOBALS } }
    : config;

const TESTS = ["**/__tests__/**", "test/**"];

export default [
  { ignores: ["dist/", ".expo/", "android/", "ios/", "test-results/", "src/db/migrations/"] },
  ...expo.map(withPhoneGlobals),
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "no-undef": "error",
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_", varsIgnorePattern: "^_$" },
      ],
      "import/named": "error",
      "import/namespace": ["error", { allowComputed: true }],
      "import/default": "error",
      "import/no-unresolved": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    // Node runs these directly, for the server and the benchmarks.
    files: ["src/domain/**", "server/**"],
    ignores: TESTS,
    rules: { "import/extensions": ["error", "ignorePackages"] },
  },
  {
    files: ["src/**"],
    ignores: ["src/assets/theme/**", ...TESTS],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Use a theme colour.",
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES.map((missing) => ({
          ...missing,
          message: "Hermes lacks it, so it fails only on a phone.",
        })),
      ],
      "no-restricted-imports": ["error", { paths: [BY_THE_COMPILER] }],
    },
  },
  {
    // These outlive a change of language, and React Compiler would keep a helper's old words.
    files: ["src/screens/*/{Today,Pay,Customers,Settings}Screen.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [BY_THE_COMPILER],
          patterns: [
            {
              group: ["**/helpers/*", "**/locales"],
              message: "Word it in a component inside Body or Loaded.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.cjs", "*.config.js", "{bench,e2e,plugins,scripts,server}/**", ...TESTS],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  { files: ["**/*.web.js", "{bench,e2e}/**"], languageOptions: { globals: globals.browser } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  // Playwright's fixtures call a function named `use`, and a test with none must destructure `{}`.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
];
