// The native halves of expo-local-authentication and expo-screen-capture, written from their Swift
// and Kotlin. The libraries' own JavaScript runs on top of these.

export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    hasScreenLock: true,
    /** What each coming check ends in: "success", an error code, or a promise of one. */
    answers: [],
    prompts: [],
    blur: 0,
    secureFlag: false,
  });

export const localAuthentication = {
  getEnrolledLevelAsync: async () => (phone.hasScreenLock ? 1 : 0),
  async authenticateAsync(options) {
    phone.prompts.push(options);
    const answer = await (phone.answers.shift() ?? "user_cancel");
    return answer === "success" ? { success: true } : { success: false, error: answer };
  },
};

export const screenCapture = {
  enableAppSwitcherProtection: async (blur) => void (phone.blur = blur),
  preventScreenCapture: async () => void (phone.secureFlag = true),
  allowScreenCapture: async () => void (phone.secureFlag = false),
};
