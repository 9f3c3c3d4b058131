mod incoming;
