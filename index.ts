// First, and outside any view: Android may load the app only to hand it a location.
import "./store/boot";
import "expo-router/entry";
