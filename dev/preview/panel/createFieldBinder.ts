interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** Returns a function that gives a control the `value` and `onChange` of one field. */
export function createFieldBinder<Fields>(
  fields: Fields,
  update: (changes: Partial<Fields>) => void,
): <Key extends keyof Fields>(key: Key) => FieldProps<Fields[Key]> {
  return key => ({
    value: fields[key],
    onChange(value) {
      const changes: Partial<Fields> = {};
      changes[key] = value;
      update(changes);
    },
  });
}
