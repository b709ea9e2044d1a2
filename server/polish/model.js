import { z } from "zod";

// Shorter than the app's 15 seconds, so that the app hears of the failure.
const TIMEOUT_MS = 12_000;

const INSTRUCTION =
  "Rewrite the user's line as one warm, polite sentence for a message to a customer, in the " +
  "same language. Add no facts. Answer with that sentence only.";

const ANSWER = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().trim().min(1) }) })).min(1),
});

/** Polishes through an OpenAI-style chat completions endpoint that the operator hosts. */
export const modelPolisher =
  ({ url, model, key, timeoutMs = TIMEOUT_MS }) =>
  async (line) => {
    const response = await fetch(url, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        ...(key && { authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        model,
        messages: [
          { role: "system", content: INSTRUCTION },
          { role: "user", content: line },
        ],
      }),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`The model answered ${response.status}`);
    return ANSWER.parse(await response.json()).choices[0].message.content;
  };
