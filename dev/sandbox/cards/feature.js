import { registerCards } from './cards.js';
import { registerOperations } from './operations.js';
import { registerPageSections } from './pageSections.js';

export default function registerCardProcessor(sandbox) {
  registerCards(sandbox);
  registerOperations(sandbox);
  registerPageSections(sandbox);
}
