import axios from "axios";

import { createFakeSpeedTestServer } from "../../../test/fakes/createFakeSpeedTestServer";
import { downloadBytes, uploadBytes } from "./serverRequests";

const connection = { url: "http://127.0.0.1/test.bin", signal: new AbortController().signal };

test("a downloaded blob's native memory is released", async () => {
  const blob = { size: 100, close: jest.fn() };
  axios.defaults.adapter = createFakeSpeedTestServer({
    overrideResponse: () => ({ data: blob }),
  }).adapter;

  await downloadBytes(connection, 100);

  expect(blob.close).toHaveBeenCalled();
});

test("a blob without a string tag, as in React Native, is posted unserialized", async () => {
  class UntaggedBlob {
    size = 100;
    slice = () => this;
  }
  const payload = new UntaggedBlob();
  const server = createFakeSpeedTestServer();
  axios.defaults.adapter = server.adapter;

  await uploadBytes(connection, payload, 100);

  expect(server.requests[0].data).toBe(payload);
});
