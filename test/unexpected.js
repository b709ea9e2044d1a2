import { onErrorReported } from "../src/services/errorLog";

const reported = [];
onErrorReported((error) => reported.push(error));

/** The unexpected errors so far. A test that plants one takes it; any that are left fail it. */
export const takeErrors = () => reported.splice(0);
