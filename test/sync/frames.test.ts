import * as fc from "fast-check";

import { createFrameSplitter, decryptFrameBody, encryptFrame } from "@/sync/frames";
import { createSessionSecrets } from "@/sync/pairing-code";

import { nodeCrypto } from "../../dev/node/store";

const CONTEXT = { ...createSessionSecrets(nodeCrypto), author: "sender", sequenceNumber: 3 };
const PAYLOAD = Uint8Array.of(1, 2, 3);

const encryptBody = async (context) => (await encryptFrame(nodeCrypto, context, PAYLOAD)).slice(8);

test("frames survive any splitting and joining of the stream", () =>
    fc.assert(
        fc.asyncProperty(fc.array(fc.uint8Array()), fc.integer({ min: 1, max: 300 }), async (payloads, chunkLength) => {
            const frames = await Promise.all(payloads.map((payload) => encryptFrame(nodeCrypto, CONTEXT, payload)));
            const stream = Buffer.concat(frames);
            const bodies = [];
            const splitChunk = createFrameSplitter((body) => bodies.push(body));

            for (let offset = 0; offset < stream.length; offset += chunkLength) {
                splitChunk(stream.subarray(offset, offset + chunkLength));
            }

            const decrypted = await Promise.all(bodies.map((body) => decryptFrameBody(nodeCrypto, CONTEXT, body)));
            expect(decrypted).toEqual(payloads);
        }),
        { seed: 1 },
    ));

test.each([
    ["direction", { author: "receiver" }],
    ["sequence number", { sequenceNumber: 4 }],
    ["sessionId", { sessionId: new Uint8Array(16) }],
    ["key", { key: new Uint8Array(32) }],
])("a frame for another %s does not decrypt", async (_, changes) => {
    expect(await decryptFrameBody(nodeCrypto, CONTEXT, await encryptBody({ ...CONTEXT, ...changes }))).toBeNull();
});

test("a frame cannot be relabeled with another sessionId", async () => {
    const body = await encryptBody({ ...CONTEXT, sessionId: new Uint8Array(16) });
    body.set(CONTEXT.sessionId);

    expect(await decryptFrameBody(nodeCrypto, CONTEXT, body)).toBeNull();
});

test("each frame has a fresh IV", async () => {
    const [firstBody, secondBody] = [await encryptBody(CONTEXT), await encryptBody(CONTEXT)];

    expect(firstBody.slice(16, 28)).not.toEqual(secondBody.slice(16, 28));
});
