import {decodeHTMLStrict} from 'entities/lib/decode.js';
import {XMLParser} from 'fast-xml-parser';
import {UnreadableFile} from '../failure';

export interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  children: Element[];
  text: string;
}

export const decodeReferences = (text: string) =>
  text.includes('&') ? decodeHTMLStrict(text) : text;

const ignore = () => {};
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  // Trimming each piece would lose the spaces around a comment or CDATA.
  trimValues: false,
  ignorePiTags: true,
  jPath: false,
  entityDecoder: {
    decode: decodeReferences,
    setExternalEntities: ignore,
    addInputEntities: ignore,
    setXmlVersion: ignore,
    reset: ignore,
  },
});

type ParsedNode = Record<string, unknown>;
const NO_ATTRIBUTES = {};

function toElement(name: string, nodes: ParsedNode[], attributes: unknown) {
  const element: Element = {
    name,
    attributes: (attributes ?? NO_ATTRIBUTES) as Element['attributes'],
    children: [],
    text: '',
  };
  for (let i = 0; i < nodes.length; i++) {
    const node = nodes[i]!;
    const text = node['#text'];
    if (text === undefined) {
      const tag = Object.keys(node).find(key => key !== ':@')!;
      element.children.push(
        toElement(tag, node[tag] as ParsedNode[], node[':@']),
      );
    } else {
      element.text += text;
    }
  }
  element.text = element.text.trim();
  return element;
}

/** Parses one whole element whose tags are known to balance. */
export function parseElement(xml: string) {
  try {
    const [element] = toElement('', parser.parse(xml), undefined).children;
    if (element) {
      return element;
    }
  } catch {
    // The parser's own message would quote positions in a fragment.
  }
  throw new UnreadableFile('malformed', xml.slice(0, 40));
}

/** Every element at the end of a path of child names. */
export function all(parent: Element | undefined, ...path: string[]) {
  let level = parent ? [parent] : [];
  for (let step = 0; step < path.length; step++) {
    const next: Element[] = [];
    for (let i = 0; i < level.length; i++) {
      const {children} = level[i]!;
      for (let j = 0; j < children.length; j++) {
        if (children[j]!.name === path[step]) {
          next.push(children[j]!);
        }
      }
    }
    level = next;
  }
  return level;
}

export const first = (parent: Element | undefined, ...path: string[]) =>
  all(parent, ...path)[0];

/** The first text at a path: elements repeat, and any may be empty. */
export const textAt = (parent: Element | undefined, ...path: string[]) =>
  all(parent, ...path).find(element => element.text)?.text;

export const attribute = (element: Element | undefined, name: string) =>
  element?.attributes[name]?.trim() || undefined;

export const descendants = (parents: Element[], name: string): Element[] =>
  parents.flatMap(parent =>
    parent.name === name ? [parent] : descendants(parent.children, name),
  );
