/** The worker's code lies in the page as plain text, which the page itself need not parse. */
const source = document.getElementById('worker')!;
const address = URL.createObjectURL(
  new Blob([source.textContent], { type: 'text/javascript' }),
);
source.remove();

let first: Worker | undefined = new Worker(address);

/** The first worker is started as the page loads, and gets ready while the rest of the page does. */
export function takeWorker(): Worker {
  const worker = first ?? new Worker(address);
  first = undefined;
  return worker;
}
