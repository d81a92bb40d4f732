import { OperationError } from './errors';
import { readFieldUri, readTime, readType } from './requestValidation';

function readBoolean(text) {
  if (text !== 'true' && text !== 'false') {
    throw new OperationError(
      'ErrorInvalidValueForProperty',
      `Value must be "true" or "false", got ${JSON.stringify(text)}`,
    );
  }
  return text === 'true';
}

function createTimeField(key) {
  return { getValue: item => Date.parse(item[key]), readConstant: readTime };
}

const FIELDS = {
  'item:Subject': { getValue: item => item.subject, readConstant: String },
  'item:DateTimeReceived': createTimeField('receivedAt'),
  'message:IsRead': {
    getValue: item => item.isRead,
    readConstant: readBoolean,
  },
  'calendar:Start': createTimeField('start'),
  'calendar:End': createTimeField('end'),
};

const COMPARISONS = {
  IsEqualTo: (left, right) => left === right,
  IsNotEqualTo: (left, right) => left !== right,
  IsGreaterThan: (left, right) => left > right,
  IsGreaterThanOrEqualTo: (left, right) => left >= right,
  IsLessThan: (left, right) => left < right,
  IsLessThanOrEqualTo: (left, right) => left <= right,
};

const EXPRESSION_TYPES = ['And', 'Or', ...Object.keys(COMPARISONS)];

function readField(property) {
  return FIELDS[readFieldUri(property, Object.keys(FIELDS))];
}

function compilePredicate(expression) {
  const typeName = readType(expression, EXPRESSION_TYPES);
  if (typeName === 'And' || typeName === 'Or') {
    const predicates = expression.Items.map(compilePredicate);
    const quantifier = typeName === 'And' ? 'every' : 'some';
    return item => predicates[quantifier](predicate => predicate(item));
  }
  const { getValue, readConstant } = readField(expression.Item);
  const constant = expression.FieldURIOrConstant?.Item;
  readType(constant, ['Constant']);
  const operand = readConstant(constant.Value);
  return item => COMPARISONS[typeName](getValue(item), operand);
}

function compileComparator({ Order, Path }) {
  const { getValue } = readField(Path);
  const direction = Order === 'Descending' ? -1 : 1;
  return (leftItem, rightItem) => {
    const [left, right] = [getValue(leftItem), getValue(rightItem)];
    if (left === right) {
      return 0;
    }
    return left > right ? direction : -direction;
  };
}

/** Applies the `Restriction` and the `SortOrder` of a FindItem request. */
export function queryItems(items, { Restriction, SortOrder }) {
  const matchingItems = Restriction
    ? items.filter(compilePredicate(Restriction.Item))
    : [...items];
  // The sort is stable, so the most significant key is applied last.
  for (const sortKey of (SortOrder ?? []).toReversed()) {
    matchingItems.sort(compileComparator(sortKey));
  }
  return matchingItems;
}
