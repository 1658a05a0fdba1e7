/** A version 4 UUID. `crypto.randomUUID` is missing on plain HTTP, as on a branch's own network. */
export function newId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, place: number) => {
    const digit = digits[place]! & 15;
    return (slot === "x" ? digit : 8 | (digit & 3)).toString(16);
  });
}
