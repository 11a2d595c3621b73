import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const NAMESPACE_ADDRESS = '10.77.0.1';
export const NAMESPACE_INTERFACE = 'v0';

const SCRIPT_TIMEOUT_MS = 110_000;

/** The user namespace lets an ordinary user create the others. The PID namespace ends every process with the script. */
const UNSHARE_ARGS = ['--map-root-user', '--net', '--pid', '--kill-child'];

/** gmediarender refuses the loopback interface. Both ends of the veth pair stay inside the namespace. */
const SETUP_SCRIPT = `set -e
PATH="$PATH:/usr/sbin:/sbin"
ip link set lo up
ip link add ${NAMESPACE_INTERFACE} type veth peer name v1
ip address add ${NAMESPACE_ADDRESS}/24 dev ${NAMESPACE_INTERFACE}
ip link set ${NAMESPACE_INTERFACE} up
ip link set v1 up
ip route add 239.0.0.0/8 dev ${NAMESPACE_INTERFACE}
exec "$@"`;

/** Runs the TypeScript file at `scriptPath` in a new network namespace, and returns its standard output. */
export async function runInNetworkNamespace(scriptPath: string, scriptArgs: string[]): Promise<string> {
  const command = [process.execPath, '--import', 'tsx', scriptPath, ...scriptArgs];
  const args = [...UNSHARE_ARGS, 'sh', '-c', SETUP_SCRIPT, 'sh', ...command];
  const { stdout } = await promisify(execFile)('unshare', args, { timeout: SCRIPT_TIMEOUT_MS, killSignal: 'SIGKILL' });
  return stdout;
}
