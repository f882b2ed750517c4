import Big from 'big.js';

export function sumAmounts(amounts: Big[]): Big {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
}

export function addToSum<Key>(sums: Map<Key, Big>, key: Key, amount: Big): void {
  sums.set(key, sums.get(key)?.plus(amount) ?? amount);
}
