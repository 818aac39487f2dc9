/** A value that is JSON already. It goes into an answer as it is, with no pause to parse it. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** JSON that is too long to hold. Each part is made only when the one before has been read. */
export class JsonParts {
  constructor(readonly parts: AsyncIterable<string>) {}
}
