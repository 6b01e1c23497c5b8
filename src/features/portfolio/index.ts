export { EquityAndDebtTiles } from './EquityAndDebtTiles';
export { getYearChangeRatio, isDebtKnown, summarizePortfolio, type Portfolio } from './portfolio';
export { PortfolioScreen } from './PortfolioScreen';
export { useValueCaption } from './useValueCaption';
