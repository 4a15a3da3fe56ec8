import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const PROJECT_DIRECTORY = join(__dirname, "../..");

/** Runs what `npm run desktop:start` runs. `output` grows as the process prints, and `exit` resolves to its code. */
export function spawnHost(args: string[], environment = {}) {
    const child = spawn(process.execPath, ["--import", "tsx", "desktop/host/main.ts", ...args], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, ...environment },
    });
    const run = { child, output: "", exit: once(child, "close").then(([code]) => code) };
    child.stdout.on("data", (data) => (run.output += data));
    child.stderr.on("data", (data) => (run.output += data));
    return run;
}

/** Starts a host that syncs on loopback, and waits for its address. */
export async function startHostProcess(dataDirectory: string, args: string[] = []) {
    const run = spawnHost(["--data-directory", dataDirectory, "--sync-address", "127.0.0.1", "--no-open", ...args]);
    const url = await new Promise<string>((resolve, reject) => {
        run.child.stdout.on("data", () => {
            const match = /running at (\S+)\n/.exec(run.output);
            if (match !== null) {
                resolve(match[1] as string);
            }
        });
        void run.exit.then(() => reject(new Error(`The host exited: ${run.output}`)));
    });
    const { port, searchParams } = new URL(url);
    return {
        url,
        dataDirectory,
        port: Number(port),
        token: searchParams.get("token"),
        async stop(signal: NodeJS.Signals = "SIGTERM") {
            run.child.kill(signal);
            await run.exit;
        },
    };
}
