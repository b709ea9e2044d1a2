export const SUFFIX = " (polished)";

const SWITCHES = {
  none: async (line) => ({ text: line + SUFFIX }),
  timeout: () => new Promise(() => {}),
  offline: () => Promise.reject(new Error("Network Error")),
  forbidden: () => Promise.reject(Object.assign(new Error("403"), { status: 403 })),
  long: async () => ({ text: "あ".repeat(300) }),
  cut: async () => ({ text: "あ".repeat(200), cut: true }),
  malformed: async () => ({}),
};

export const polishService = {
  isSetUp: true,
  force: "none",
  sent: [],
  polish(line) {
    this.sent.push(line);
    return SWITCHES[this.force](line);
  },
};
