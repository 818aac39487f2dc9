const escaped = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The same JSON in ASCII, so that no cut can fall inside a character. */
export const asciiJson = (json: string): string => json.replace(/[^ -~]/g, escaped);
