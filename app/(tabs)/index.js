export { default } from '../../src/components/today/TodayScreen';
