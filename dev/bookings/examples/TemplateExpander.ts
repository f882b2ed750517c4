import { RULES } from '../grammar/rules';
import type { Random } from '../training/Random';
import type { Scenario } from './Scenario';

const REFERENCE_PATTERN = /\{(\w+)([?*!+]?)\}/g;
const LABEL_SEPARATORS = [': ', ': ', ': ', ':\t', '\t', '\n', '\n', ':\n', ' ', ' : '];
const CELL_SEPARATORS = ['\t', '\t', '\n', '\n', '\n', ' ', ' ', ' | ', ', ', ' - '];
const RANGE_SEPARATORS = [' - ', ' - ', '-', ' → ', ' > ', ' {to} '];
/** How often a label is replaced by a word that the vocabulary lacks. */
const UNKNOWN_LABEL_PROBABILITY = 0.04;

/**
 * Expands the grammar for one message. In a template:
 *
 * - `{name}` is one alternative of a rule, or a value of the scenario;
 * - `{name?}` is optional, and `{name*}` is up to four alternatives, one per line;
 * - `{name!}` is every line of an alternative, in random order;
 * - `{name+}` is one alternative, repeated for each leg;
 * - `^…^` is a table's header, which only the first leg prints;
 * - `=` separates a label from its value, `;` two cells and `~` the ends of a range.
 */
export class TemplateExpander {
  private readonly separators: Record<string, string>;
  /** While legs are written, the choices of the first one, so that the others look like it. */
  private legChoices: Map<string, string> | undefined;

  constructor(
    private readonly random: Random,
    private readonly scenario: Scenario,
  ) {
    this.separators = {
      '=': random.drawItem(LABEL_SEPARATORS),
      ';': random.drawItem(CELL_SEPARATORS),
      '~': random.drawItem(RANGE_SEPARATORS),
    };
  }

  expandTemplate(template: string): string {
    return template
      .replace(/[=;~]/g, mark => this.separators[mark] ?? mark)
      .replace(REFERENCE_PATTERN, (reference, name: string, modifier: string) => {
        if (modifier === '+') {
          return this.expandLegs(name);
        }
        const choice = this.legChoices?.get(reference) ?? this.selectTemplate(name, modifier);
        if (choice === undefined) {
          return this.scenario.getValue(name, rule => this.expandTemplate(rule));
        }
        this.legChoices?.set(reference, choice);
        return this.expandTemplate(choice);
      });
  }

  private selectTemplate(name: string, modifier: string): string | undefined {
    const { random } = this;
    if (modifier === '?') {
      return random.drawBoolean() ? `{${name}}` : '';
    }
    if (modifier === '*') {
      return `{${name}}\n`.repeat(random.drawInteger(0, 4));
    }
    const rule = RULES[name];
    if (rule === undefined) {
      return undefined;
    }
    if (/^[A-Z]/.test(name) && random.drawBoolean(UNKNOWN_LABEL_PROBABILITY)) {
      return '{word}';
    }
    const alternatives =
      typeof rule === 'string' ? rule : (rule[this.scenario.languageIndex] ?? '');
    const template = random.drawItem(alternatives.split('|')).trim();
    return modifier === '!' ? random.shuffleItems(template.split('\n')).join('\n') : template;
  }

  private expandLegs(ruleName: string): string {
    this.legChoices = new Map();
    const texts = this.scenario.mapLegs(() => this.expandTemplate(`{${ruleName}}`));
    this.legChoices = undefined;
    return texts
      .map((text, index) => text.replace(/\^([^^]*)\^/g, index === 0 ? '$1' : ''))
      .join('\n');
  }
}
