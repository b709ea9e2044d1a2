export const SUFFIX = " (polished)";

const SWITCHES = {
  none: async (line) => line + SUFFIX,
  timeout: () => new Promise(() => {}),
  offline: () => Promise.reject(new Error("Network Error")),
  forbidden: () => Promise.reject(Object.assign(new Error("403"), { status: 403 })),
  long: async () => "あ".repeat(300),
  malformed: async () => undefined,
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
