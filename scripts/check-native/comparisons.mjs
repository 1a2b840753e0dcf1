import { inspect, isDeepStrictEqual } from 'node:util';

export function* compareValues(subject, actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) {
    yield `${subject} is ${inspect(actual)}; expected ${inspect(expected)}`;
  }
}

/** `container` is an array or a string. */
export function* requireItems(subject, container, expectedItems) {
  for (const item of expectedItems.filter(expectedItem => !container.includes(expectedItem))) {
    yield `${subject}: missing ${item}`;
  }
}

export function* compareItems(subject, actualItems, expectedItems) {
  yield* requireItems(subject, actualItems, expectedItems);
  for (const item of actualItems.filter(actualItem => !expectedItems.includes(actualItem))) {
    yield `${subject}: unexpected ${item}`;
  }
}
