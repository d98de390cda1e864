import './launch';
import 'expo-router/entry';
