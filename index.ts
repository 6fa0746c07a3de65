// A background launch renders no route, so its task is defined here.
import '@/services/news/dailyRefresh';
import 'expo-router/entry';
