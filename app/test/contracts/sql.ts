import { describeOn, EVERYTHING } from './subjects';
import { filesUnder } from '../standIns/nodeFiles';

describeOn(EVERYTHING, 'Sql', (device) => {
  async function query(statement, parameters) {
    const connection = await device.sql.open(() => undefined);
    await connection.exec('CREATE TABLE IF NOT EXISTS t (a, b, c); CREATE INDEX IF NOT EXISTS i ON t (a)');
    return connection.all(statement, parameters).finally(connection.close);
  }

  test('binds text, numbers and null, keeps rows across a restart, and rejects a bad statement', async () => {
    await query('INSERT INTO t VALUES (?, ?, ?)', ["'; 台所 --", 1.5, null]);
    expect(await query('SELECT * FROM t')).toEqual([{ a: "'; 台所 --", b: 1.5, c: null }]);
    await expect(query('SELECT * FROM missing')).rejects.toThrow('no such table');
  });

  test('sets each database aside untouched, until they are removed', async () => {
    const holding = (text) => filesUnder(device.root).filter((file) => device.stored(file).includes(text));
    for (const text of ['first row', 'second row']) {
      await query('INSERT INTO t (a) VALUES (?)', [text]);
      const before = holding(text).map(device.stored);
      await device.sql.setAside();
      expect(await query('SELECT * FROM t')).toEqual([]);
      expect(holding(text).map(device.stored)).toEqual(before);
    }
    expect(holding(' row')).toHaveLength(2);
    await device.sql.removeSetAside();
    expect(holding(' row')).toEqual([]);
  });
});
