// The far end of the busy line, in as little IAX2 (RFC 5456) as that takes. A modem that is off the
// hook will not do: iaxmodem then signals congestion, which its caller takes for a dead line.
import { createSocket } from 'node:dgram';

const HEADER_BYTES = 12;
const FULL_FRAME = 0x8000;
const OUR_CALL_NUMBER = 1;

/** A frame's type and subclass, as one number. */
const KINDS = { new: 0x0601, acknowledge: 0x0604, accept: 0x0607, busy: 0x0405 };

/** The information element that agrees on 16-bit linear audio. */
const LINEAR_AUDIO = Buffer.from('090400000040', 'hex');

function answerTo(frame: Buffer, sequence: number, kind: number): Buffer {
  const answer = Buffer.alloc(HEADER_BYTES);
  answer.writeUInt16BE(FULL_FRAME | OUR_CALL_NUMBER, 0);
  answer.writeUInt16BE(frame.readUInt16BE(0) & ~FULL_FRAME, 2);
  answer.writeUInt32BE(frame.readUInt32BE(4), 4);
  answer.writeUInt8(sequence, 8);
  answer.writeUInt8((frame.readUInt8(8) + 1) % 256, 9);
  answer.writeUInt16BE(kind, 10);
  return answer;
}

const socket = createSocket('udp4', (frame, { port, address }) => {
  if (frame.length < HEADER_BYTES || !(frame.readUInt16BE(0) & FULL_FRAME)) return;
  const kind = frame.readUInt16BE(10);
  if (kind === KINDS.new) {
    socket.send([answerTo(frame, 0, KINDS.accept), LINEAR_AUDIO], port, address);
    socket.send(answerTo(frame, 1, KINDS.busy), port, address);
  } else if (kind !== KINDS.acknowledge) {
    socket.send(answerTo(frame, 2, KINDS.acknowledge), port, address);
  }
});
// Printing tells exchange.sh that the line is ready.
socket.bind(Number(process.argv[2]), '127.0.0.1', () => console.log('busy'));
