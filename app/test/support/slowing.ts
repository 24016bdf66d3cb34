import { act } from '@testing-library/react-native';

/** Makes every call of the method wait, until the function that this returns is called. */
export function hold(port, method) {
  const call = port[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  port[method] = (...values) => released.then(() => call(...values));
  return () => act(async () => release());
}

/** Call it before the launch. */
export function slowDatabase({ sql }) {
  const { open } = sql;
  const held = [];
  sql.open = async (onWaiting) => {
    const connection = await open(onWaiting);
    const all = (statement, values) =>
      (statement.startsWith('INSERT') && held.shift()) || connection.all(statement, values);
    return { ...connection, all };
  };
  return {
    holdNextWrite() {
      const write = {};
      held.push(new Promise((_, reject) => (write.fail = () => reject(new Error('disk I/O error')))));
      return write;
    },
  };
}
