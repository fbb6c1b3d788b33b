import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';

import { DATABASE_URL } from './environment';
import { expect, test as baseTest } from './fixtures';

export const APP_STORE_URL = 'https://store.example/tapshift';

const runCommand = promisify(execFile);

interface Mailbox {
  port: number;
  /** Waits for an e-mail to `address` and returns the link in it. */
  waitForLink: (address: string) => Promise<string>;
}

interface ProductionServer {
  url: string;
  /** Runs the binary with the server's settings and returns its output. */
  runTapshift: (...args: string[]) => Promise<string>;
}

interface Fixtures {
  mailbox: Mailbox;
  emptyDatabaseUrl: string;
  /** The release binary, serving an empty database and sending e-mail to `mailbox`. */
  productionServer: ProductionServer;
}

/** Decodes the ASCII part of a quoted-printable message, which is all that a link needs. */
function decodeQuotedPrintable(message: string) {
  return message
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export const test = baseTest.extend<Fixtures>({
  mailbox: async ({ baseURL: _ }, use) => {
    const messagesByAddress = new Map<string, string>();
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: async (stream, { envelope }, acknowledge) => {
        const message = decodeQuotedPrintable(await text(stream));
        for (const { address } of envelope.rcptTo) messagesByAddress.set(address, message);
        acknowledge();
      },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await use({
      port: (listener.address() as AddressInfo).port,
      waitForLink: async (address) => {
        const findLink = () => messagesByAddress.get(address)?.match(/http:\S+/)?.[0] ?? '';
        await expect.poll(findLink, `an e-mail to ${address}`).not.toBe('');
        return findLink();
      },
    });
    await once(listener.close(), 'close');
  },

  emptyDatabaseUrl: async ({ baseURL: _ }, use) => {
    const databaseName = `tapshift_e2e_${randomBytes(6).toString('hex')}`;
    const databaseUrl = new URL(DATABASE_URL);
    databaseUrl.pathname = databaseName;
    await runCommand('psql', [DATABASE_URL, '--command', `CREATE DATABASE ${databaseName}`]);
    await use(databaseUrl.href);
    await runCommand('psql', [DATABASE_URL, '--command', `DROP DATABASE ${databaseName} WITH (FORCE)`]);
  },

  productionServer: [
    async ({ mailbox, emptyDatabaseUrl }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'tapshift-'));
      const binaryPath = path.join(directory, 'tapshift');
      await runCommand('go', ['-C', 'backend', 'build', '-o', binaryPath, './cmd/tapshift']);

      const listenAddress = `127.0.0.1:${await findFreePort()}`;
      const url = `http://${listenAddress}`;
      const env = {
        ...process.env,
        DATABASE_URL: emptyDatabaseUrl,
        LISTEN_ADDR: listenAddress,
        PUBLIC_URL: url,
        APP_STORE_URL,
        TOKEN_SECRET: randomBytes(32).toString('hex'),
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(mailbox.port),
        SMTP_SECURITY: 'none',
        MAIL_FROM: 'tapshift@example.com',
        PHOTO_DIRECTORY: path.join(directory, 'photos'),
      };
      const server = spawn(binaryPath, ['serve'], { env, stdio: 'ignore' });
      const exited = once(server, 'exit');
      try {
        await expect(async () => expect((await fetch(`${url}/readyz`)).ok).toBe(true)).toPass({
          timeout: 60_000,
        });
        await use({
          url,
          runTapshift: async (...args) => (await runCommand(binaryPath, args, { env })).stdout.trim(),
        });
      } finally {
        server.kill();
        await exited;
        await rm(directory, { recursive: true });
      }
    },
    { timeout: 300_000 },
  ],
});
