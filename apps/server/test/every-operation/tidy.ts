const steps = [];

/** For a case that changes the whole server, and so must put it back before the next. */
export const afterwards = (step) => void steps.push(step);

export async function tidyUp() {
  for (const step of steps.splice(0)) await step();
}
