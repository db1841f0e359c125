import { sharedCopy } from '../graph/arrays';
import { ArcFlag, type ArraysOf, type RoadGraph, type TURN_LAYOUT } from '../graph/layout';
import { reversed } from '../graph/read';
import type { SequenceRule } from '../graph/turns';
import type { TextTable } from './TextTable';
import type { TurnSequence } from './turnSequences';

/** A node of the trie of sequences. */
interface Prefix {
  state: number;
  longer: Map<number, Prefix>;
  /** Of the sequences that end here. */
  rules: SequenceRule[];
}

type Move = Record<'from' | 'arc' | 'to' | 'rules', number>;

/**
 * An Aho-Corasick automaton for each direction of search. Each state follows all the sequences
 * that the last few arcs could be part of, so restrictions that overlap all hold.
 */
export function buildTurnAutomaton(
  { arcFlags }: RoadGraph,
  sequences: readonly TurnSequence[],
  texts: TextTable,
): ArraysOf<typeof TURN_LAYOUT> {
  const sequenceArc: number[] = [];
  const moves: Move[] = [];

  for (const backwards of [0, 1]) {
    const root: Prefix = { state: -1, longer: new Map(), rules: [] };
    for (const { arcs, rule } of sequences) {
      let prefix = root;
      (backwards ? reversed(arcs) : arcs).forEach((arc, index) => {
        const next = prefix.longer.get(arc) ?? { state: arc, longer: new Map(), rules: [] };
        if (index > 0 && index < arcs.length - 1 && next.state === arc) {
          next.state = arcFlags.length + sequenceArc.push(arc) - 1;
        }
        prefix.longer.set(arc, next);
        prefix = next;
      });
      prefix.rules.push(rule);
    }

    // Each entry lists the prefixes that are under way at once, the longest first.
    const pending = [...root.longer.values()].map((prefix) => [prefix]);
    for (const arc of root.longer.keys()) arcFlags[arc] |= ArcFlag.startsBan;
    for (let active = pending.pop(); active; active = pending.pop()) {
      for (const arc of new Set(active.flatMap(({ longer }) => [...longer.keys()]))) {
        const reached = [...active, root].flatMap(({ longer }) => longer.get(arc) ?? []);
        const rules = reached.flatMap((prefix) => prefix.rules);
        const underWay = reached.filter(({ longer }) => longer.size > 0);
        moves.push({
          from: 2 * active[0].state + backwards,
          arc,
          to: underWay[0]?.state ?? arc,
          rules: rules.length > 0 ? texts.add(rules) : 0,
        });
        if (underWay.length > 0 && underWay[0] === active[0].longer.get(arc))
          pending.push(underWay);
      }
    }
  }

  moves.sort((a, b) => a.from - b.from);
  const column = (field: keyof Move): Uint32Array =>
    sharedCopy(
      Uint32Array,
      moves.map((move) => move[field]),
    );
  return {
    moveFrom: column('from'),
    moveArc: column('arc'),
    moveTo: column('to'),
    moveRules: column('rules'),
    sequenceArc: sharedCopy(Uint32Array, sequenceArc),
  };
}
