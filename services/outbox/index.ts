import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {perWorkspace} from '../workspace';
import type {OutboxItem, OutboxKind} from './item';
import {Outbox} from './outbox';

export type {OutboxItem, OutboxKind};

const outboxOf = perWorkspace(workspace => new Outbox(workspace));

/**
 * Defines one kind of thing that the outbox carries. Start the result in
 * `services/background.ts`, so that what an earlier run left is sent.
 */
export const outboxQueue = <Payload>(kind: OutboxKind<Payload>) =>
  perWorkspace(workspace => {
    const outbox = outboxOf(workspace);
    const mine = () =>
      outbox.items.filter(
        (item): item is OutboxItem<Payload> => item.kind === kind.name,
      );
    const withId = (id: string) => mine().filter(item => item.id === id);
    const state = createStore(() => ({items: mine()}));
    outbox.state.subscribe(() => {
      const [before, items] = [state.getState().items, mine()];
      if (
        items.length !== before.length ||
        items.some((item, index) => item !== before[index])
      ) {
        state.setState({items});
      }
    });
    outbox.register(kind);

    return {
      /** This kind's waiting and refused items, oldest first. */
      state,
      ready: () => outbox.ready(),

      /** Resolves to the item's id once it is on disk, not once it is sent. */
      async add(payload: Payload, id: string = uuid()) {
        const subject = kind.subject?.(payload);
        await outbox.change(() => ({
          put: {
            id,
            payload,
            kind: kind.name,
            lane: kind.lane(payload),
            order: outbox.nextOrder,
            createdAt: new Date(workspace.now()).toISOString(),
          },
          drop:
            subject === undefined
              ? []
              : mine().filter(
                  item =>
                    item.id !== id && kind.subject?.(item.payload) === subject,
                ),
        }));
        return id;
      },

      /** Sends a refused item again, after those that wait in its lane. */
      retry: (id: string) =>
        outbox.change(() => {
          const [item] = withId(id);
          return item?.refusal
            ? {put: {...item, order: outbox.nextOrder, refusal: undefined}}
            : {};
        }),

      discard: (id: string) => outbox.change(() => ({drop: withId(id)})),
    };
  });
