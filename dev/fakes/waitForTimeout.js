export const waitForTimeout = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));
