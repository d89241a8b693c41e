/** JSON that also carries the message of an Error, which `JSON.stringify` would drop. */
export function serializeMessage(message: unknown): string {
  return JSON.stringify(message, (_key, value) =>
    value instanceof Error ? { errorMessage: value.message } : value,
  );
}

export function deserializeMessage(text: string): unknown {
  return JSON.parse(text, (_key, value) =>
    value?.errorMessage === undefined ? value : new Error(value.errorMessage),
  );
}
