<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Several libraries add it. Billing reaches the Play Store app over IPC and needs no network. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
