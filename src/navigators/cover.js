// A phone's navigators detach a covered screen themselves. See cover.web.js.
export const STACK_OPTIONS = {};
export const Cover = ({ children }) => children;
