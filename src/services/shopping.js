// The shopping list's "From menu" tab.
import { defineQuery, write } from '../store/database';
import { sundayOf } from '../utils/days';
import { linesOf, NOTHING_BOUGHT, sumIngredients, toBuy } from '../utils/rules/shopping';
import { applyChangeSets, edit } from './changeSets';
import { writeWithUndo } from './undo';

/** Each `need` of the week, with its `purchase`, if there is one. */
async function selectNeeds(db, monday) {
  const [uses, purchases] = await Promise.all([
    db.all(
      `SELECT ingredients.name, quantity, unit, people, baseServings FROM mealPlans
       JOIN recipes ON recipes.id = mealPlans.recipeId JOIN ingredients ON ingredients.recipeId = recipes.id
       WHERE date BETWEEN ? AND ? ORDER BY date, slot DESC, position`,
      monday,
      sundayOf(monday),
    ),
    db.all('SELECT * FROM purchases WHERE weekStart = ?', monday),
  ]);
  const purchasesByKey = new Map(purchases.map((purchase) => [purchase.lineKey, purchase]));
  return sumIngredients(uses).map((need) => ({ need, purchase: purchasesByKey.get(need.lineKey) }));
}

export const readMenuLines = defineQuery(['shopping', 'meals'], async (db, monday) => {
  const needs = await selectNeeds(db, monday);
  const rows = needs.flatMap(({ need, purchase }) => linesOf(need, purchase));
  return {
    monday,
    rows,
    hasTicked: rows.some(({ checked }) => checked),
    isAllBought: needs.length > 0 && rows.every(({ checked }) => checked),
  };
});

async function planPurchase(db, weekStart, lineKey, isBought) {
  const needs = await selectNeeds(db, weekStart);
  const { need, purchase } = needs.find((each) => each.need.lineKey === lineKey);
  const { bought: before, cleared } = purchase ?? NOTHING_BOUGHT;
  const bought = isBought ? Math.max(before, toBuy(need)) : cleared;
  return [
    [edit('purchases', purchase, { id: `${weekStart} ${lineKey}`, weekStart, lineKey, bought, cleared })],
  ];
}

/** Ticking buys all that the week needs. Unticking takes back all that has not been cleared. */
export const markBought = (weekStart, lineKey, isBought) =>
  write(['shopping'], async (db) =>
    applyChangeSets(db, await planPurchase(db, weekStart, lineKey, isBought)),
  );

/** Ticks "200 g more". It has Undo, since unticking would take back the earlier purchase too. */
export const buyTheRest = (weekStart, lineKey) =>
  writeWithUndo(['shopping'], { message: 'shopping.restBought' }, (db) =>
    planPurchase(db, weekStart, lineKey, true),
  );

export const clearBought = (monday) =>
  writeWithUndo(['shopping'], { message: 'shopping.cleared' }, async (db) =>
    (await selectNeeds(db, monday))
      .filter(({ need, purchase }) => linesOf(need, purchase).some(({ checked }) => checked))
      .map(({ purchase }) => [edit('purchases', purchase, { ...purchase, cleared: purchase.bought })]),
  );
