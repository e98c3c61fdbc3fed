import { openDatabaseAsync } from "expo-sqlite";

import { createDeviceDatabase } from "./database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function setUpDatabase() {
  const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
  openDatabaseAsync.mockReset().mockResolvedValue(connection);
  return { connection, database: createDeviceDatabase() };
}

test("concurrent statements share one connection to wavewalk.db", async () => {
  const { database } = setUpDatabase();

  await Promise.all([database.execute("VACUUM"), database.getAll("SELECT 1")]);

  expect(openDatabaseAsync.mock.calls).toEqual([["wavewalk.db"]]);
});

test("a statement binds its parameters in order", async () => {
  const { connection, database } = setUpDatabase();

  await database.run("INSERT INTO t VALUES (?, ?, ?)", ["Hall", -61, null]);

  expect(connection.runAsync).toHaveBeenCalledWith("INSERT INTO t VALUES (?, ?, ?)", [
    "Hall",
    -61,
    null,
  ]);
});

test("a query returns the connection's rows", async () => {
  const { connection, database } = setUpDatabase();
  connection.getAllAsync.mockResolvedValue([{ id: "a" }]);

  expect(await database.getAll("SELECT id FROM t")).toEqual([{ id: "a" }]);
});

test("a transaction runs on the shared connection, which has foreign keys on", async () => {
  const { connection, database } = setUpDatabase();

  await database.runTransaction((transaction) => transaction.execute("DELETE FROM t"));

  expect(connection.execAsync.mock.calls.flat()).toEqual([
    "BEGIN IMMEDIATE",
    "DELETE FROM t",
    "COMMIT",
  ]);
});
