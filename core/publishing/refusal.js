/** Why an edit cannot be made. */
export class EditRefusal extends Error {
  constructor(code, en, ja) {
    super(en);
    Object.assign(this, { code, texts: { en, ja } });
  }
}

export const invalidEdit = (en, ja) => new EditRefusal('invalid_edit', en, ja);
