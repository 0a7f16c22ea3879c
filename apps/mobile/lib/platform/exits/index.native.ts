/** On a phone every way out of a screen passes the router, which can ask first by itself. */
export const guardExits: (onBack: () => void) => (() => void) | undefined = () => undefined;
