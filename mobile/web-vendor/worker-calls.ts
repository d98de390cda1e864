// Asking a worker something and awaiting its answer, which returns on a port sent with the question.
type Reply<Answer> = { answer: Answer } | { error: string };

/** `setup` is the worker's first message, and what it loads its engine from. */
export function startWorker<Setup, Question, Answer>(url: string | URL, setup: Setup) {
  const worker = new Worker(url, { type: 'module' });
  const stopping = new AbortController();
  const stopped = new Promise<Reply<Answer>>((resolve) => {
    worker.onerror = stopping.signal.onabort = () => resolve({ error: 'The worker stopped.' });
  });
  worker.postMessage(setup);

  async function ask(question: Question): Promise<Answer> {
    const { port1, port2 } = new MessageChannel();
    const replied = new Promise<Reply<Answer>>((resolve) => {
      port1.onmessage = ({ data }) => resolve(data);
    });
    worker.postMessage(question, [port2]);
    const reply = await Promise.race([replied, stopped]);
    port1.close();
    if ('error' in reply) throw new Error(reply.error);
    return reply.answer;
  }

  /** Fails the questions that are still open, which would otherwise wait for ever. */
  function stop() {
    worker.terminate();
    stopping.abort();
  }
  return { ask, stop };
}

/** The worker's side. Questions are taken in turn, since a model runs one input at a time. */
export function answerInTurn<Setup, Engine, Question, Answer>(
  load: (setup: Setup) => Promise<Engine>,
  answer: (engine: Engine, question: Question) => Promise<Answer>,
): void {
  self.onmessage = ({ data: setup }: MessageEvent<Setup>) => {
    const engine = load(setup);
    // An engine that fails to load is reported to whoever asks.
    let queue: Promise<unknown> = engine.catch(() => undefined);
    self.onmessage = ({ data: question, ports }: MessageEvent<Question>) => {
      const reply = (message: Reply<Answer>) => ports[0]?.postMessage(message);
      queue = queue
        .then(async () => reply({ answer: await answer(await engine, question) }))
        .catch((error: unknown) => reply({ error: String(error) }));
    };
  };
}
