/** A document is stored as JSON, deflated, in base64. No user text can escape from that. */
import { fromByteArray, toByteArray } from "base64-js";
import { Deflate, inflateSync, strFromU8, strToU8 } from "fflate";

import { forEachInSlices } from "~/lib/async/forEachInSlices";
import { concatBytes } from "~/lib/files/concatBytes";

import { packContent, unpackContent, type PackedContent } from "./packedContent";
import { packModel, unpackModel, type PackedModel } from "./packedModel";
import type { PageDocument } from "./pageDocument";

/** Higher levels take much longer on columns of digits, and save almost nothing. */
const COMPRESSION_LEVEL = 1;
const CHUNK_BYTE_COUNT = 65_536;

interface PackedDocument extends Omit<PageDocument, "content" | "model"> {
  content: PackedContent;
  model: PackedModel | null;
}

async function deflateInSlices(bytes: Uint8Array, signal?: AbortSignal): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const deflate = new Deflate({ level: COMPRESSION_LEVEL }, (chunk) => outputChunks.push(chunk));
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  await forEachInSlices(
    Array(chunkCount).keys(),
    (index) => {
      const chunk = bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
      deflate.push(chunk, index === chunkCount - 1);
    },
    signal,
  );
  return concatBytes(outputChunks);
}

export async function encodePageDocument(
  { content, model, ...rest }: PageDocument,
  signal?: AbortSignal,
): Promise<string> {
  const packed: PackedDocument = {
    ...rest,
    content: packContent(content),
    model: model && packModel(model),
  };
  return fromByteArray(await deflateInSlices(strToU8(JSON.stringify(packed)), signal));
}

export function decodePageDocument(encodedDocument: string): PageDocument {
  const json = strFromU8(inflateSync(toByteArray(encodedDocument)));
  const { content, model, ...rest } = JSON.parse(json) as PackedDocument;
  return { ...rest, content: unpackContent(content), model: model && unpackModel(model) };
}
